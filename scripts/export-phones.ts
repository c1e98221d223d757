// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { join } from 'node:path';
import { expo, root } from './run.ts';

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const output = ['--output-dir', join(root, '.cache/phones')];
expo('export', '--platform', 'ios', '--platform', 'android', ...output, ...bytecode);
