// What only a browser's page needs.
export const warnBeforeClosing = () => () => {};
export const setPageLanguage = (_language: string) => {};
export const setPageTitle = (_title: string) => {};
export const reloadPage = () => {};
export const forgetAddress = () => {};
