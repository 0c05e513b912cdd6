export function AuthStack() {
  return null;
}
