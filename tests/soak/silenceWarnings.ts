// Each injected fault logs a warning. The server's logger copies console.warn when
// it loads, so this module is imported first. Errors still reach the output.
console.warn = () => {};
