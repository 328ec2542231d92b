export interface Address {
  street: string;
  /** The part of the town, where the official address has it on a line of its own. */
  district?: string | null;
  city: string;
  postalCode: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
}

/** The lines of an envelope, without the country. */
export function addressLines(address: Address): string[] {
  const town = `${address.postalCode} ${address.city}`.trim();
  return [address.street, address.district ?? '', town].filter(line => line !== '');
}

// prettier-ignore
const EU_COUNTRIES: readonly string[] = [
  'AT', 'BE', 'BG', 'CY', 'CZ', 'DE', 'DK', 'EE', 'ES', 'FI', 'FR', 'GR', 'HR', 'HU',
  'IE', 'IT', 'LT', 'LU', 'LV', 'MT', 'NL', 'PL', 'PT', 'RO', 'SE', 'SI', 'SK',
];

export const isEuCountry = (country: string) => EU_COUNTRIES.includes(country);
