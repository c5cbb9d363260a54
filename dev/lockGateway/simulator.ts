import express from 'express';

export function createLockGatewaySimulator(getCurrentTimeMs: () => number) {
  return {app: express(), getCurrentTimeMs};
}
