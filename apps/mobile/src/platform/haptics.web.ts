export function buzzSuccess() {}
