import { minorToDecimal, scale, yearOf } from '@haler/core';
import { activeMonths, isMainActivity, type Activity, type AnnualFigures } from '@haler/core/taxes';
import { tag, writeXml } from '../xml';
import { CORRECTION_REASON, SOFTWARE, addressParts, whole, type Submission } from './submission';

const SECONDARY_REASONS: Partial<Record<Activity, string>> = {
  employed: 'zam',
  pension: 'duchod',
  parental: 'pdite',
  student: 'ndite',
};

export function socialReportXml(
  { edition, filer, profile, period, kind, today }: Submission,
  { social, profit, months, paid }: AnnualFigures,
): string {
  const main = isMainActivity(profile);
  const [letter, column] = main ? ['H', 'h'] : ['V', 'v'];
  const address = addressParts(filer.address);
  const reason = SECONDARY_REASONS[profile.activity];
  const monthMarks = (months === 12 ? [13] : activeMonths(profile)).map(month =>
    tag(`m${month}`, 'A'),
  );
  const taxBase = Math.max(0, profit);
  const report = [
    tag('client', [
      tag('name', [], { fir: profile.firstName, sur: profile.lastName }),
      tag('birth', [], { bno: profile.birthNumber, den: profile.birthDate }),
      tag('adr', [], {
        str: address.street,
        num: address.number,
        pnu: address.postalCode,
        cit: address.city,
        cnt: filer.address.country,
      }),
      tag('druc', letter),
      tag(main ? 'hlavc' : 'vedc', [monthMarks, reason !== undefined && tag(reason, 'A')]),
    ]),
    tag(
      'pvv',
      [
        tag('mesc', [], { [column]: months }),
        tag('mesv', [], { [column]: months }),
        tag('mesp', minorToDecimal(scale(taxBase, 1, months))),
        tag('rdza', [], { h: 0, v: 0 }),
        tag('vvz', [], { h: 0, v: 0, [column]: whole(social.computed) }),
        tag('dvz', [], { h: 0, v: 0 }),
        tag('mvz', whole(social.base)),
        tag('uvz', whole(social.base)),
        tag('vzza', []),
        tag('vzsu', whole(social.base)),
        tag('vzsvc', whole(social.base)),
        tag('poj', whole(social.premium)),
        tag('slev', 0),
        tag('pojposlev', whole(social.premium)),
        tag('zal', whole(paid.social)),
        tag('ned', whole(social.balance)),
      ],
      { pri: whole(taxBase) },
    ),
    tag('zal', [], {
      ved: letter,
      vz: whole(social.advance?.base ?? 0),
      dp: whole(social.advance?.amount ?? 0),
      np: 0,
    }),
    tag('pre', [tag('bs', []), tag('adr', [])], { vra: 0 }),
    tag('prizn', [
      tag('pov', 'A'),
      tag('elektr', profile.returnTerm === 'electronic' ? 'A' : 'N'),
      tag('por', profile.returnTerm === 'adviser' ? 'A' : 'N'),
    ]),
    kind !== 'regular' && tag('opr', [], { datopr: today, duvod: CORRECTION_REASON }),
    tag('spo', [tag('name', []), tag('adr', [])]),
    tag('dat', [], { dre: today }),
  ];
  return writeXml(
    tag(
      'OSVC',
      [
        tag('VENDOR', [], { productName: SOFTWARE.name, productVersion: SOFTWARE.version }),
        tag('SENDER', [], { EmailNotifikace: '', ISDSreport: 3, VerzeProtokolu: 1 }),
        tag('prehledosvc', report, {
          for: 'prehledosvc',
          dep: profile.socialOffice,
          vsdp: profile.socialSymbol,
          rok: yearOf(period),
          typ: kind === 'regular' ? 'N' : 'O',
        }),
      ],
      { xmlns: edition.name, version: edition.version },
    ),
  );
}
