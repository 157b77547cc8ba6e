export function MyPrograms() {
  return null;
}
