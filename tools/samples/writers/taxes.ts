import { draftContent } from '@haler/contract/documents';
import { addMonths, monthOf, yearOf } from '@haler/core';
import type { TaxForm } from '@haler/core/taxes';
import { createDraft, issueDocument } from '../../../apps/server/src/areas/documents';
import { connectTill } from '../../../apps/server/src/areas/sales-records/till';
import { downloadForm } from '../../../apps/server/src/areas/taxes/download';
import { getForm } from '../../../apps/server/src/areas/taxes/view-form';
import { eet } from '../../../apps/server/src/outside/eet';
import { madeUpCertificate } from '../../../apps/server/src/outside/certificates/made-up';
import type { SampleWriter } from '../writer';

const FILE_KINDS = {
  vatReturn: 'dphdp3',
  controlStatement: 'dphkh1',
  ecList: 'dphshv',
  incomeTax: 'dpfdp',
  social: 'osvc',
  health: 'health',
};

const writeTaxes: SampleWriter = async ({ world, server, save }) => {
  const months = Array.from({ length: 12 }, (_, back) =>
    monthOf(addMonths(world.today, -1 - back)),
  );
  const years = [1, 2].map(back => String(yearOf(world.today) - back));
  for (const kind of ['identified', 'payer'] as const) {
    const scope = await world.scope(kind);
    for (const [form, name] of Object.entries(FILE_KINDS) as [TaxForm, string][]) {
      let hasPdf = false;
      for (const period of name.startsWith('dph') ? months : years) {
        if (!(await getForm(scope, { form, period })).hasXml) continue;
        save(
          `${name}-${kind}-${period}.xml`,
          (await downloadForm(scope, { form, period }, 'xml')).bytes,
        );
        if (!hasPdf)
          save(
            `taxes-${name}-${kind}-${period}.pdf`,
            (await downloadForm(scope, { form, period }, 'pdf')).bytes,
          );
        hasPdf = true;
      }
    }
  }

  const scope = await world.scope('trader');
  await connectTill(scope, madeUpCertificate(''), {
    passphrase: '',
    taxpayerId: 'CZ9051010001',
    unitId: '11',
  });
  const receipt = draftContent.parse({
    type: 'cashReceipt',
    paymentMethod: 'cash',
    lines: [{ text: 'Ověřený překlad', unitPrice: 85_000 }],
  });
  await issueDocument(scope, (await createDraft(scope, receipt)).id);
  await server.platform.jobs.drain();
  (await server.standIn(eet)).system.received.forEach(({ xml }, at) =>
    save(`eet-${at + 1}.xml`, xml),
  );
};

export default writeTaxes;
