import express from 'express';

export function createCardProcessorSimulator() {
  return {app: express()};
}
