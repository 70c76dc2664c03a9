import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { ScoringOptions } from '../../src/modules/scoring';
import { parseFixes, parseMotionSamples } from '../replay/csv-reader';
import {
  addSteadyFixes,
  type ReplayResult,
  replayTrip,
} from '../replay/replay-trip';

const USAGE =
  'Usage: npm run -s replay -- [--motion] [--sensitivity low|normal|high] [--speed-cap-kmh N] FILE...';
const MOTION_SPEED_KMH = 50;

interface Command {
  paths: string[];
  isMotion: boolean;
  options: ScoringOptions;
}

function parseCommand(): Command {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      motion: { type: 'boolean', default: false },
      sensitivity: { type: 'string', default: 'normal' },
      'speed-cap-kmh': { type: 'string' },
    },
  });
  const sensitivity = z
    .enum(['low', 'normal', 'high'])
    .safeParse(values.sensitivity).data;
  if (!sensitivity) {
    throw new Error(
      `--sensitivity must be low, normal or high, got "${values.sensitivity}"`,
    );
  }
  const speedCap = values['speed-cap-kmh'];
  const speedCapKmh = speedCap === undefined ? null : Number(speedCap);
  if (speedCapKmh !== null && !(speedCapKmh >= 30 && speedCapKmh <= 130)) {
    throw new Error(
      `--speed-cap-kmh must be a number from 30 to 130, got "${speedCap}"`,
    );
  }
  if (positionals.length === 0) {
    throw new Error('expected at least one FILE');
  }
  return {
    paths: positionals,
    isMotion: values.motion,
    options: { sensitivity, speedCapKmh },
  };
}

function formatResult({
  distanceM,
  durationS,
  maxSpeedKmh,
  score,
  impacts,
  events,
}: ReplayResult): string {
  return JSON.stringify({
    distanceM: Math.round(distanceM),
    durationS,
    maxSpeedKmh: Math.round(maxSpeedKmh),
    score,
    impactCount: impacts.length,
    events: events.map(({ type, timestampMs, severity }) => ({
      type,
      timestampMs,
      severity,
    })),
  });
}

function replayFile(
  path: string,
  { isMotion, options }: Command,
): ReplayResult {
  // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
  const text = readFileSync(resolve(process.env.INIT_CWD ?? '.', path), 'utf8');
  const inputs = isMotion
    ? addSteadyFixes(parseMotionSamples(text), MOTION_SPEED_KMH)
    : parseFixes(text);
  return replayTrip(inputs, options);
}

/** Returns the exit code. Stops at the first bad file, so output line N is always file N. */
function runReplay(): number {
  let command: Command;
  try {
    command = parseCommand();
  } catch (error) {
    console.error(`replay: ${(error as Error).message}\n${USAGE}`);
    return 2;
  }
  for (const path of command.paths) {
    try {
      process.stdout.write(`${formatResult(replayFile(path, command))}\n`);
    } catch (error) {
      console.error(`replay: ${path}: ${(error as Error).message}`);
      return 1;
    }
  }
  return 0;
}

process.exitCode = runReplay();
