/** An error whose `code` names the cause for the interface. */
export const failure = code => Object.assign(new Error(code), {code});
