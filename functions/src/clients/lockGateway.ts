export type LockGateway = ReturnType<typeof createLockGateway>;

export function createLockGateway() {
  return {};
}
