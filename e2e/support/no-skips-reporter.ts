import type {Reporter, TestCase, TestResult} from '@playwright/test/reporter';

export default class NoSkipsReporter implements Reporter {
  private hasSkips = false;

  onTestEnd(test: TestCase, {status}: TestResult) {
    if (status !== 'skipped') return;
    console.error(`Skipped, which CI does not allow: ${test.title}`);
    this.hasSkips = true;
  }

  async onEnd() {
    return this.hasSkips ? {status: 'failed' as const} : undefined;
  }
}
