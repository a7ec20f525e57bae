// oidc-provider warns about Node 20 and in-memory storage, which are both intended here, and has no option
// to turn that off. It still prints errors.
console.warn = () => undefined;
