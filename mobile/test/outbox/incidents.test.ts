import { applyIncidentWrite } from '@/outbox/operations/incidents';

const incident = {
  sections: { description: { account: 'Tripped.' } },
  signatures: [
    { signer: 'teacher', mediaId: 'first' },
    { signer: 'witness', mediaId: 'second' },
  ],
};

it('clears the signatures when a change is queued', () => {
  expect(applyIncidentWrite(incident, { changes: { bodyPoints: [] } }).signatures).toEqual([]);
});

it('keeps the sections that a change omits', () => {
  const { sections } = applyIncidentWrite(incident, { changes: { sections: { firstAid: {} } } });

  expect(sections.description).toEqual({ account: 'Tripped.' });
});

it('replaces only the signature of the same signer', () => {
  const { signatures } = applyIncidentWrite(incident, { signature: { signer: 'teacher', mediaId: 'third' } });

  expect(signatures.map(({ mediaId }) => mediaId)).toEqual(['second', 'third']);
});
