import type {FaultRule} from './faults';
import type {ProcessorReport} from './simulator';

/** Controls a simulator that runs in another process. */
export function createSimulatorClient(processorUrl: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(`${processorUrl}/simulator/${path}`, {
      method,
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(
        `${method} /simulator/${path} returned status ${response.status}`,
      );
    }
    return response;
  }

  return {
    async getReport(): Promise<ProcessorReport> {
      return (await sendRequest('GET', 'state')).json();
    },
    setFault: (rule: FaultRule) => sendRequest('POST', 'faults', rule),
    clearFaults: () => sendRequest('DELETE', 'faults'),
  };
}
