import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { ReportChoices } from '@midfoot/shared';
import { REPORT_RECORD_TYPES, writeReport, type ReportRecords } from '@midfoot/shared/report';
import { withFonts } from '@midfoot/shared/report/paper';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import pLimit from 'p-limit';
import { UserDatabase } from '../database/user-database';
import { ApiError } from '../http/api-error';
import { MediaLibrary } from '../media/media-library';
import { RecordStore } from '../records/record-store';
import { SETTINGS, type Settings } from '../settings';
import { findChromium, printPdf } from './chromium';

const TIME_CAP_MS = 60_000;
const PICTURES_AT_ONCE = 2;

const { resolve } = createRequire(import.meta.url);
const readInter = (face: string) =>
  readFile(resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`), 'base64');

/** Makes a report from a lifter's stored records. Nothing else is ever given to Chromium. */
@Injectable()
export class ReportPrinter implements OnModuleInit {
  constructor(
    @Inject(UserDatabase) private readonly database: UserDatabase,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(MediaLibrary) private readonly library: MediaLibrary,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** A missing Chromium stops the API at its start, and not at the first report. */
  async onModuleInit(): Promise<void> {
    await findChromium(this.settings);
  }

  async print(userId: string, choices: ReportChoices): Promise<{ html: string; pdf: Buffer }> {
    const [chromium, html, regular, bold] = await Promise.all([
      findChromium(this.settings),
      this.write(userId, choices),
      readInter('400Regular'),
      readInter('700Bold'),
    ]);
    return { html, pdf: await printPdf(chromium, withFonts(html, { regular, bold }), TIME_CAP_MS) };
  }

  private async write(userId: string, choices: ReportChoices): Promise<string> {
    const stored = await this.database.read(userId, async (scope) => {
      const records: ReportRecords = {};
      for (const type of REPORT_RECORD_TYPES)
        Object.assign(records, { [type]: await this.store.list(scope, type) });
      return { records, profile: await this.store.profile(scope) };
    });
    const reading = pLimit(PICTURES_AT_ONCE);
    const readPicture = (path: string) => reading(() => this.readPicture(userId, path));
    return writeReport({ ...choices, ...stored, readPicture });
  }

  private async readPicture(userId: string, path: string): Promise<string | undefined> {
    // A pushed photo record can name any of the lifter's files, even a video.
    if (!path.endsWith('.jpg')) return undefined;
    try {
      return (await this.library.readBytes(userId, path)).toString('base64');
    } catch (error) {
      if (error instanceof ApiError && error.status === 404) return undefined;
      throw error;
    }
  }
}
