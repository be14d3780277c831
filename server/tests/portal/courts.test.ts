import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createTestAdmin } from './support.ts';

const server = await startTestServer();

describe('PUT /portal/courts', () => {
  it('edits, adds and removes courts, and keeps the id of an edited one', async () => {
    const admin = await createTestAdmin(server, { courtTypes: [null, null] });
    const courts = [
      { id: admin.courtIds[1], label: 'Central', type: 'indoor' },
      { label: '3', type: 'outdoor' },
    ];

    await admin.api.put('/portal/courts').send({ courts }).expect(200);

    expect((await admin.api.get('/portal/courts')).body.courts).toMatchObject(courts);
  });

  it('refuses labels that differ only in case and spaces, and changes nothing', async () => {
    const admin = await createTestAdmin(server, { courtTypes: ['indoor'] });
    const courts = [
      { label: 'Central', type: null },
      { label: ' central', type: null },
    ];

    const { body } = await admin.api.put('/portal/courts').send({ courts });

    expect(body.fields).toMatchObject([{ path: 'courts.1.label' }]);
    expect((await admin.api.get('/portal/courts')).body.courts).toMatchObject([{ label: '1', type: 'indoor' }]);
  });
});
