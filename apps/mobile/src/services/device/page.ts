// What only a browser's page needs.
export const warnBeforeClosing = () => () => {};
export const setPageLanguage = (_language: string) => {};
export const setPageTitle = (_title: string) => {};
export const reloadPage = () => {};
export const forgetAddress = () => {};
export const moveFocusTo = (_view: unknown) => {};
export const rememberFocus = () => () => {};
export const inertIf = (_covered: boolean) => ({});
