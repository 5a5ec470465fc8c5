function forbidImports(name, from, to) {
  return { name, severity: 'error', from: { path: from }, to: { path: to } };
}

function forbidTransitiveImports(name, from, to) {
  return { name, severity: 'error', from: { path: from }, to: { path: to, reachable: true } };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'no-unresolved-alias', severity: 'error', from: {}, to: { path: '^@/', couldNotResolve: true } },
    forbidImports('source-imports-no-tooling', '^(mobile|server)/src/', '^(mobile|server)/(dev|test|bench)/'),

    // App: route → screen → hook → outbox or endpoint → HTTP client.
    forbidImports('routes-import-only-screens', '^mobile/src/app/', '^mobile/src/(?!screens/)'),
    forbidImports(
      'views-use-hooks',
      '^mobile/src/(screens|components)/',
      '^mobile/src/(outbox/|session/|api/(endpoints/|http-client|request\\.ts))',
    ),
    forbidImports('only-routes-import-screens', '^mobile/src/(?!app/|screens/)', '^mobile/src/(app|screens)/'),
    forbidImports('hooks-import-no-components', '^mobile/src/hooks/', '^mobile/src/components/'),
    forbidImports(
      'data-layers-import-no-hooks',
      '^mobile/src/(api|outbox|session|store|lib)/',
      '^mobile/src/(hooks|components)/',
    ),
    forbidImports('api-imports-no-outbox', '^mobile/src/api/', '^mobile/src/(outbox|session)/'),

    // Server: route → service → query → table.
    forbidImports('modules-import-no-routes', '^server/src/modules/', 'routes\\.ts$'),
    forbidImports('routes-use-services', '^server/src/.*routes\\.ts$', 'queries\\.ts$'),
    forbidImports('queries-import-no-services', '^server/src/.*queries\\.ts$', 'service\\.ts$'),
    forbidImports('tables-import-no-modules', '^server/src/db/', '^server/src/modules/'),

    // Each thread holds its own copy of every module that it imports.
    forbidTransitiveImports(
      'request-thread-draws-no-pdf',
      '^server/src/main\\.ts$',
      '^server/src/pdf/(page-frame|text)\\.ts$',
    ),
    forbidTransitiveImports('pdf-thread-imports-no-tables', '^server/src/pdf/worker\\.ts$', '^server/src/db/'),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: 'node_modules' },
    tsConfig: { fileName: `${__dirname}/mobile/tsconfig.json` },
  },
};
