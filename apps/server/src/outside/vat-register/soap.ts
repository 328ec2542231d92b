export const NAMESPACE = 'http://adis.mfcr.cz/rozhraniCRPDPH/';
export const SOAP_ACTION = `${NAMESPACE}getStatusNespolehlivySubjektRozsirenyV2`;
