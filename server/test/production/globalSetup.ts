import { execFileSync } from 'node:child_process';

export default function buildProductionServer() {
  execFileSync('npm', ['run', 'build'], { stdio: 'pipe' });
}
