import { yearOf } from '@haler/core';
import type { AnnualFigures } from '@haler/core/taxes';
import { tag, writeXml } from '../xml';
import { addressParts, whole, type Submission } from './submission';

const RETURN_TERMS = {
  ordinary: 'priznaniDPFO',
  electronic: 'elektronicky',
  adviser: 'danovyPoradce',
};

const rows = (values: Record<number, number>) =>
  Object.entries(values).map(([key, value]) =>
    tag('radekHodnoty', [tag('klicRadku', key), tag('hodnotaRadku', value)]),
  );

/** For a main activity only: the codes that declare an exemption from the minimum are not known. */
export function healthReportXml(
  { edition, filer, profile, period, kind }: Submission,
  { health, profit, months, paid }: AnnualFigures,
): string {
  const { street, number, postalCode, city } = addressParts(filer.address);
  const { amount = 0, computed = 0, minimum = 0 } = health.advance ?? {};
  return writeXml(
    tag(
      'prehledOSVC',
      [
        tag('identifikacePredmetuPodaniText', 'Přehled OSVČ pro ZP 2026+'),
        tag('identifikacePredmetuPodaniKod', '3e0520e9-2dea-4073-8252-ed57cb5d1c89'),
        tag('kodZdravotniPojistovny', profile.healthInsurer),
        tag('rokPrehledu', yearOf(period)),
        tag('typPrehledu', kind === 'regular' ? 'radny' : 'opravny'),
        tag('pojistenec', [
          tag('cisloPojistence', profile.birthNumber),
          tag('ic', filer.ico),
          tag('prijmeni', profile.lastName),
          tag('jmeno', profile.firstName),
          tag('adresa', [
            tag('ulice', street),
            tag('cisloDomu', number),
            tag('psc', postalCode),
            tag('obec', city),
          ]),
        ]),
        tag('prohlaseniRezimPojistneho', [
          tag('prohlaseni', [tag('klicProhlaseni', 'prohlaseniPp'), tag('seznamMesicu', [])]),
        ]),
        tag('prohlaseniPojistenceDP', [tag('zpusobPodaniDP', RETURN_TERMS[profile.returnTerm])]),
        tag(
          'stanovenePojistneOSVC',
          rows({
            3: whole(Math.max(0, profit)),
            4: months,
            5: months,
            6: months,
            9: health.minimum / 100,
            14: health.base / 100,
            16: whole(health.premium),
          }),
        ),
        tag('vyrovnaniZalohPojistne', [
          tag(
            'seznamRadku',
            rows({ 41: whole(paid.health), 43: whole(paid.health - health.premium) }),
          ),
          health.balance < 0 && tag('zpusobVraceniPreplatku', 'preplatekNevracet'),
        ]),
        tag('vyseZalohy', [
          tag('seznamRadkuSekceZalohy', rows({ 51: whole(computed) })),
          tag(
            'typZalohy',
            amount === 0
              ? 'zalohaNulova'
              : amount === minimum
                ? 'zalohaMinimalni'
                : 'zalohaVypoctena',
          ),
          tag('novaVyseZalohy', whole(amount)),
        ]),
      ],
      { xmlns: edition.name },
    ),
  );
}
