import * as z from 'zod';

const words = z.string().trim().nullish();
const digits = z.union([z.number(), z.string()]).nullish();

export const aresSeat = z.object({
  kodStatu: words,
  nazevStatu: words,
  kodKraje: z.number().nullish(),
  nazevObce: words,
  nazevCastiObce: words,
  nazevMestskehoObvodu: words,
  nazevUlice: words,
  cisloDomovni: digits,
  typCisloDomovni: digits,
  cisloOrientacni: digits,
  cisloOrientacniPismeno: words,
  cisloDoAdresy: words,
  psc: digits,
  pscTxt: words,
  textovaAdresa: words,
});
export type AresSeat = z.infer<typeof aresSeat>;

export const countryOf = (seat: AresSeat) =>
  /^[A-Z]{2}$/.exec(seat.kodStatu?.toUpperCase() ?? '')?.[0] ?? 'CZ';

const isCzech = (seat: AresSeat) => countryOf(seat) === 'CZ';

// Prague's town is its postal district, not the borough or the administrative district.
const townOf = (seat: AresSeat) =>
  seat.nazevObce === 'Praha' ? seat.nazevMestskehoObvodu : seat.nazevObce;

const spacePostcode = (line: string) => line.replace(/^(\d{3})(\d{2})(?= |$)/, '$1 $2');

function houseNumber(seat: AresSeat): string {
  const inStreet = seat.cisloOrientacni
    ? `${seat.cisloOrientacni}${seat.cisloOrientacniPismeno ?? ''}`
    : '';
  if (!seat.cisloDomovni) return seat.cisloDoAdresy || inStreet;
  const kind = Number(seat.typCisloDomovni) === 2 ? 'č.ev. ' : '';
  return `${kind}${seat.cisloDomovni}${inStreet && `/${inStreet}`}`;
}

const postcodeOf = (seat: AresSeat) => spacePostcode(String(seat.psc ?? seat.pscTxt ?? ''));

/** Decree 359/2011 §6. */
function officialLines(seat: AresSeat): string[] {
  const number = houseNumber(seat);
  const part = seat.nazevCastiObce === seat.nazevObce ? '' : (seat.nazevCastiObce ?? '');
  const town = `${postcodeOf(seat)} ${townOf(seat) ?? seat.nazevObce ?? ''}`;
  const lines = seat.nazevUlice
    ? [`${seat.nazevUlice} ${number}`, part, town]
    : [part ? `${part} ${number}` : number.replace(/^(?=\d)/, 'č.p. '), town];
  return lines.map(line => line.trim()).filter(Boolean);
}

const textLines = (seat: AresSeat) =>
  (seat.textovaAdresa ?? '')
    .split(',')
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .map(line => (isCzech(seat) ? spacePostcode(line) : line));

const isComplete = (seat: AresSeat) =>
  isCzech(seat) && Boolean(townOf(seat) && houseNumber(seat) && postcodeOf(seat));

/** The best of a subject's seats, with its lines. The first is ARES's own, the rest its sources'. */
export function readSeat(seats: readonly AresSeat[]): { seat: AresSeat; lines: string[] } {
  const [own = {}] = seats;
  const onlyAsText = !isCzech(own) || (own.nazevObce === 'Praha' && !own.nazevMestskehoObvodu);
  if (onlyAsText && own.textovaAdresa) return { seat: own, lines: textLines(own) };

  const complete = seats.find(isComplete);
  if (complete) return { seat: complete, lines: officialLines(complete) };
  const written = seats.find(seat => seat.textovaAdresa);
  if (written) return { seat: written, lines: textLines(written) };
  const partial = seats.find(seat => seat.nazevObce) ?? own;
  return { seat: partial, lines: officialLines(partial) };
}
