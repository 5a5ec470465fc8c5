import { posix } from 'node:path';
import { Readable } from 'node:stream';

import { getTableName } from 'drizzle-orm';

import type { RetainedFileRow } from '../../db/tables/deletions.ts';
import type { MediaRow } from '../../db/tables/media.ts';
import type { ReportPdfRow } from '../../db/tables/reports.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { StreamResponse } from '../../http/route-definition.ts';
import { buildFileName, sanitizePathSegment } from '../../lib/names.ts';
import { createZipStream, type ZipEntry } from '../../lib/zip.ts';
import { buildMediaFileName, buildPdfFileName } from './file-names.ts';
import { generateTableCsv, type NamesById } from './table-csv.ts';
import type { TableSelection } from './table-selection.ts';

interface StoredFile {
  path: string;
  storageKey: string;
}

interface ArchiveContent {
  title: string;
  readmeText: string;
  files: StoredFile[];
  tables?: { selections: TableSelection[]; namesById: NamesById };
}

export function describePdfFile(pdf: ReportPdfRow): StoredFile {
  return { path: posix.join('reports', buildPdfFileName(pdf)), storageKey: pdf.storageKey };
}

export function describeMediaFile(media: MediaRow, namesById: NamesById): StoredFile {
  const childName = (media.childId && namesById.get(media.childId)) ?? '';
  const path = posix.join('media', sanitizePathSegment(childName), buildMediaFileName(media));
  return { path, storageKey: media.storageKey };
}

export function describeRetainedFile({ subjectName, category, fileName, storageKey }: RetainedFileRow): StoredFile {
  return { path: posix.join('retained', sanitizePathSegment(subjectName), category, fileName), storageKey };
}

async function* generateEntries(
  { database, mediaStore, logger }: Dependencies,
  { readmeText, files, tables }: ArchiveContent,
): AsyncGenerator<ZipEntry> {
  yield { path: 'README.txt', content: Readable.from(Buffer.from(readmeText)) };
  if (tables) {
    for (const selection of tables.selections) {
      const content = Readable.from(generateTableCsv(database, selection, tables.namesById), { objectMode: false });
      yield { path: `tables/${getTableName(selection.table)}.csv`, content };
    }
  }
  for (const { path, storageKey } of files) {
    // A file can be deleted during a long download.
    const content = await mediaStore.openFile(storageKey);
    if (content) yield { path, content };
    else logger.warn({ storageKey }, 'Export skipped a missing file');
  }
}

export function streamArchive(dependencies: Dependencies, archive: ArchiveContent): StreamResponse {
  const content = createZipStream(generateEntries(dependencies, archive), dependencies.clock.getTime());
  content.on('error', (error) => {
    dependencies.logger.warn({ error }, 'Export was interrupted');
  });
  return { content, contentType: 'application/zip', fileName: buildFileName(`Dassie ${archive.title}`, 'zip') };
}
