/** The offices that tax forms take (`c_ufo`), with the RÚIAN code of the region that each serves. */
export const TAX_OFFICES = [
  { code: '451', region: 19, name: 'Finanční úřad pro hlavní město Prahu' },
  { code: '452', region: 27, name: 'Finanční úřad pro Středočeský kraj' },
  { code: '453', region: 35, name: 'Finanční úřad pro Jihočeský kraj' },
  { code: '454', region: 43, name: 'Finanční úřad pro Plzeňský kraj' },
  { code: '455', region: 51, name: 'Finanční úřad pro Karlovarský kraj' },
  { code: '456', region: 60, name: 'Finanční úřad pro Ústecký kraj' },
  { code: '457', region: 78, name: 'Finanční úřad pro Liberecký kraj' },
  { code: '458', region: 86, name: 'Finanční úřad pro Královéhradecký kraj' },
  { code: '459', region: 94, name: 'Finanční úřad pro Pardubický kraj' },
  { code: '460', region: 108, name: 'Finanční úřad pro Kraj Vysočina' },
  { code: '461', region: 116, name: 'Finanční úřad pro Jihomoravský kraj' },
  { code: '462', region: 124, name: 'Finanční úřad pro Olomoucký kraj' },
  { code: '463', region: 132, name: 'Finanční úřad pro Moravskoslezský kraj' },
  { code: '464', region: 141, name: 'Finanční úřad pro Zlínský kraj' },
  { code: '13', region: null, name: 'Specializovaný finanční úřad' },
] as const;

export const taxOfficeName = (code: string | null) =>
  TAX_OFFICES.find(office => office.code === code)?.name ?? null;

export const taxOfficeOfRegion = (region: number | undefined) =>
  TAX_OFFICES.find(office => office.region === region)?.code ?? null;
