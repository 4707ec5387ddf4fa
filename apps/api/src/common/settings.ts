import path from 'node:path';
import { email, newPassword, type Reader } from '@frp/core';
import { OperatorError } from './operator-error';

type Environment = Record<string, string | undefined>;

/** The root of the checkout or of the installed package. */
export const PACKAGE_ROOT = path.resolve(__dirname, '../../../..');

function wholeNumber(name: string, typed: string | undefined, max: number): number | undefined {
  if (typed === undefined) return undefined;
  if (/^\d+$/.test(typed) && Number(typed) <= max) return Number(typed);
  throw new OperatorError(`Set ${name} to a whole number from 0 to ${max}, not "${typed}".`);
}

function readBy(name: string, typed: string | undefined, rule: Reader<string>): string | undefined {
  if (typed === undefined) return undefined;
  const reading = rule(typed);
  if (reading.ok) return reading.value;
  throw new OperatorError(`${name} cannot be used: ${reading.error}`);
}

function address(name: string, typed: string | undefined, schemes: string[]): string | undefined {
  const starts = schemes.map((scheme) => `${scheme}://`);
  if (typed === undefined || starts.some((start) => typed.startsWith(start))) return typed;
  throw new OperatorError(`${name} must start with ${starts.join(' or ')}.`);
}

export class Settings {
  readonly port: number;
  readonly host: string;
  readonly dataDir: string;
  /** The live map import. The folder is absent until one is made. */
  readonly mapDir: string;
  readonly mongodbUri?: string;
  readonly adminEmail?: string;
  readonly adminPassword?: string;
  readonly smtpUrl?: string;
  readonly mailFrom?: string;
  readonly proxyHops: number;
  readonly rateLimits: boolean;

  constructor(environment: Environment) {
    const typed = (name: string): string | undefined => environment[name]?.trim() || undefined;
    this.port = wholeNumber('PORT', typed('PORT'), 65_535) ?? 3000;
    this.host = typed('HOST') ?? '127.0.0.1';
    this.dataDir = path.resolve(typed('DATA_DIR') ?? '.data');
    this.mapDir = path.join(this.dataDir, 'map');
    this.mongodbUri = address('MONGODB_URI', typed('MONGODB_URI'), ['mongodb', 'mongodb+srv']);
    this.adminEmail = readBy('ADMIN_EMAIL', typed('ADMIN_EMAIL'), email);
    this.adminPassword = readBy(
      'ADMIN_PASSWORD',
      environment.ADMIN_PASSWORD || undefined,
      newPassword,
    );
    this.smtpUrl = address('SMTP_URL', typed('SMTP_URL'), ['smtp', 'smtps']);
    this.mailFrom = readBy('MAIL_FROM', typed('MAIL_FROM'), email);
    this.proxyHops = wholeNumber('TRUST_PROXY', typed('TRUST_PROXY'), 10) ?? 0;
    this.rateLimits = typed('RATE_LIMITS') !== 'off';
  }
}
