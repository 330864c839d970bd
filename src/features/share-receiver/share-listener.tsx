export function ShareListener(): null {
  return null;
}
