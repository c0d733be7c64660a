import { chromium } from '@playwright/test';
import express, { Router } from 'express';
import { z } from 'zod';
import { launchOptions } from '../chromium';
import { isFromThisComputer } from './localOnly';

const inches = z.coerce
  .number()
  .int()
  .positive()
  .transform((points) => `${points / 72}in`);
const paperSchema = z.object({ width: inches, height: inches });

async function printToPdf(html: string, paper: z.output<typeof paperSchema>) {
  const browser = await chromium.launch(launchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ ...paper, printBackground: true });
  } finally {
    await browser.close();
  }
}

/** Stands in for the phone's printer, for a preview on this computer. */
export const printRoute = Router().post(
  '/dev/print',
  (req, res, next) => (isFromThisComputer(req) ? next() : res.sendStatus(404)),
  express.text({ type: 'text/html', limit: '50mb' }),
  async (req, res) => {
    res.type('pdf').send(await printToPdf(req.body, paperSchema.parse(req.query)));
  },
);
