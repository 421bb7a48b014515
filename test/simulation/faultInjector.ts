import type { SeededRandom } from '../bench/support/seededRandom';
import type { Results } from './results';

const FAULT_PROBABILITIES = {
  dropApiRequest: 0.02,
  dropApiResponse: 0.05,
  dropUploadRequest: 0.3,
  dropWriteAcknowledgement: 0.05,
  killLeaseHolder: 0.1,
  stallLeaseHolder: 0.05,
  repeatTrigger: 0.25,
  delayTrigger: 0.15,
};

export class FaultInjector {
  isEnabled = true;
  private readonly random: SeededRandom;
  private readonly results: Results;

  constructor(random: SeededRandom, results: Results) {
    this.random = random;
    this.results = results;
  }

  /** Returns true, and counts the fault, if the caller must inject it now. */
  drawFault(fault: keyof typeof FAULT_PROBABILITIES) {
    const isInjected = this.isEnabled && this.random.drawFraction() < FAULT_PROBABILITIES[fault];
    if (isInjected) {
      this.results.countEvent(`fault ${fault}`);
    }
    return isInjected;
  }
}
