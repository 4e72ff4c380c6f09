import { readdirSync, readFileSync } from 'node:fs';

const PAGE_MB = 4 / 1024;

function readProcess(pid: string) {
  try {
    const [name = '', fields = ''] = readFileSync(`/proc/${pid}/stat`, 'utf8').split(') ');
    const [state, ...figures] = fields.split(' ');
    if (state === 'Z') return [];
    return {
      pid: Number(pid),
      name: name.split(' (')[1],
      parent: Number(figures[0]),
      niceness: Number(figures[15]),
      residentMb: Number(figures[20]) * PAGE_MB,
    };
  } catch {
    return []; // It has just ended.
  }
}

/** Reads /proc, so it works on Linux only. */
export const runningProcesses = () =>
  readdirSync('/proc')
    .filter((name) => /^\d+$/.test(name))
    .flatMap(readProcess);

/** Children first, each followed by its own. */
export function processesUnder(pid: number, all = runningProcesses()): typeof all {
  return all
    .filter(({ parent }) => parent === pid)
    .flatMap((child) => [child, ...processesUnder(child.pid, all)]);
}
