export function buzzSuccess(): void {}
