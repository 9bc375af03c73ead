export async function hasBiometrics(): Promise<boolean> {
  return false;
}

export async function passesBiometrics(_prompt: string, _cancelLabel: string): Promise<boolean> {
  return false;
}
