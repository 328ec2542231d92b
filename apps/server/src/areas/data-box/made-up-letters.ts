import { addDays, formatDay, yearOf, type Day } from '@haler/core';

/** Invented letters for the demo and tests, dated `written`. */
export function madeUpLetters(written: Day) {
  const year = yearOf(written);
  const letter = (sender: string, senderReference: string, subject: string, ...body: string[]) => ({
    sender,
    senderReference,
    subject,
    paragraphs: [
      sender,
      `Č. j.: ${senderReference}\nVe Vzorově dne ${formatDay(written, 'cs')}`,
      subject,
      'Vážená paní, vážený pane,',
      ...body,
      'S pozdravem\nIng. Alena Ukázková',
    ],
  });
  return {
    request: letter(
      'Městský úřad Vzorov, obecní živnostenský úřad',
      `MUVZ/1184/${year}`,
      'Výzva k doložení sídla',
      'v živnostenském rejstříku máte zapsáno sídlo, na kterém se Vám nedaří doručovat poštu.',
      'Vyzýváme Vás, abyste do 15 dnů ode dne doručení této výzvy předložili nájemní smlouvu nebo souhlas vlastníka.',
      'Poučení: Proti této výzvě se nelze samostatně odvolat.',
    ),
    arrears: letter(
      'Vzorová zdravotní pojišťovna',
      `ZP-${year}-40771`,
      'Výkaz nedoplatků',
      'na veřejném zdravotním pojištění u Vás evidujeme tento dluh:',
      'Pojistné 3 143 Kč\nPenále 212 Kč\nCelkem k úhradě 3 355 Kč',
      `Nedoplatek uhraďte do ${formatDay(addDays(written, 30), 'cs')}.`,
      'Poučení: Proti výkazu lze podat námitky do osmi dnů od jeho doručení.',
    ),
    notice: letter(
      'Finanční úřad pro Vzorový kraj',
      `88214/${year % 100}/3001-50522`,
      'Potvrzení o stavu osobního daňového účtu',
      'potvrzujeme, že na Vašem osobním daňovém účtu nic nedlužíte.',
      'Toto sdělení má pouze informativní charakter.',
    ),
  };
}

/** The letter as a message for the stand-in, with its PDF. */
export async function asMessage({
  paragraphs,
  ...envelope
}: ReturnType<typeof madeUpLetters>['request']) {
  const blocks = paragraphs.map(text => ({ kind: 'paragraph', text }) as const);
  const { renderReport } = await import('@haler/formats/pdf-kit');
  const bytes = await renderReport({
    title: envelope.subject,
    hideTitle: true,
    footer: envelope.sender,
    locale: 'cs',
    createdAt: new Date(0),
    blocks,
  });
  return {
    ...envelope,
    senderAddress: 'Úřední 1, 39901 Vzorov, CZ',
    files: [{ name: 'dopis.pdf', bytes }],
  };
}
