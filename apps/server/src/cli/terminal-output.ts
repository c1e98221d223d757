import { SingleBar } from 'cli-progress';
import type { Output } from './site-command.ts';

export function createTerminalOutput() {
  let current: { label: string; bar: SingleBar } | undefined;

  function endBar() {
    current?.bar.stop();
    current = undefined;
  }

  const output: Output = {
    line(text) {
      endBar();
      console.log(text);
    },
    progress(label, done, total) {
      if (current?.label !== label) {
        endBar();
        const format = '{label} [{bar}] {percentage}% {value}/{total}';
        current = { label, bar: new SingleBar({ format, barsize: 24, noTTYOutput: true }) };
        current.bar.start(total, done, { label });
      }
      current.bar.setTotal(total);
      current.bar.update(done);
    },
  };
  return { ...output, [Symbol.dispose]: endBar };
}
