export const SOLE_TRADER_NOTE = 'Fyzická osoba zapsaná v živnostenském rejstříku.';

const COURTS: Record<string, string> = {
  MSPH: 'Městským soudem v Praze',
  KSBR: 'Krajským soudem v Brně',
  KSOS: 'Krajským soudem v Ostravě',
  KSPL: 'Krajským soudem v Plzni',
  KSHK: 'Krajským soudem v Hradci Králové',
  KSUL: 'Krajským soudem v Ústí nad Labem',
  KSCB: 'Krajským soudem v Českých Budějovicích',
};

// Act 304/2013 §1. Every other section belongs to the commercial register.
const REGISTERS: Record<string, string> = {
  L: 've spolkovém rejstříku',
  N: 'v nadačním rejstříku',
  O: 'v rejstříku obecně prospěšných společností',
  S: 'v rejstříku společenství vlastníků jednotek',
  U: 'v rejstříku ústavů',
};

interface Entry {
  /** Such as `C 12345/MSPH`. */
  fileNumber: string | null;
  naturalPerson: boolean;
  hasTradeLicence: boolean;
}

/** The sentence that Civil Code §435 asks for on business documents; null if we cannot know it. */
export function registerNote({ fileNumber, naturalPerson, hasTradeLicence }: Entry): string | null {
  const [, section = '', insert, code = ''] =
    /^(\S+) (\d+)\/([A-Z]+)$/.exec(fileNumber ?? '') ?? [];
  const court = COURTS[code];
  if (court) {
    const register = REGISTERS[section] ?? 'v obchodním rejstříku';
    return `Zapsáno ${register} vedeném ${court}, oddíl ${section}, vložka ${insert}.`;
  }
  if (fileNumber) return `Zapsáno ve veřejném rejstříku pod spisovou značkou ${fileNumber}.`;
  if (!hasTradeLicence) return null;
  return naturalPerson ? SOLE_TRADER_NOTE : 'Zapsáno v živnostenském rejstříku.';
}
