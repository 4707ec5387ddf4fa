import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

const HOLD = /^held-by-(\d+)$/;

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

const isHeld = (dir: string): boolean =>
  fs.readdirSync(dir).some((name) => HOLD.test(name) && isRunning(Number(HOLD.exec(name)?.[1])));

/**
 * Each import is a folder of its own, and `link` is a symbolic link to the live one. The engine
 * reads its files as it needs them, so a folder stays for as long as a running process holds it.
 */
export class MapVersions {
  private readonly root: string;

  constructor(private readonly link: string) {
    this.root = `${link}-versions`;
  }

  /** The live import's own folder, which later imports will leave alone until this process ends. */
  holdLive(): string | undefined {
    const dir = this.live();
    if (dir) this.hold(dir);
    return dir;
  }

  begin(): string {
    this.prune();
    const dir = join(this.root, randomUUID());
    fs.mkdirSync(dir, { recursive: true });
    this.hold(dir);
    return dir;
  }

  /** Makes `dir` live by one rename, so that nobody ever finds half an import. */
  publish(dir: string): void {
    const next = join(dir, 'link');
    fs.symlinkSync(join(basename(this.root), basename(dir)), next);
    fs.renameSync(next, this.link);
    fs.rmSync(this.holdFile(dir));
    this.prune();
  }

  discard(dir: string): void {
    fs.rmSync(dir, { recursive: true, force: true });
  }

  private live(): string | undefined {
    const stats = fs.lstatSync(this.link, { throwIfNoEntry: false });
    if (!stats) return undefined;
    // A copy that followed links has a plain folder here.
    return stats.isDirectory() ? this.link : join(dirname(this.link), fs.readlinkSync(this.link));
  }

  private holdFile(dir: string): string {
    return join(dir, `held-by-${process.pid}`);
  }

  private hold(dir: string): void {
    fs.writeFileSync(this.holdFile(dir), '');
  }

  private prune(): void {
    if (!fs.existsSync(this.root)) return;
    for (const name of fs.readdirSync(this.root)) {
      const dir = join(this.root, name);
      if (dir !== this.live() && !isHeld(dir)) this.discard(dir);
    }
  }
}
