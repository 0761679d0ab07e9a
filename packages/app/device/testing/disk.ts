import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { isIos } from "./phone";

export type Volume = "device" | "cloud";

/** iOS stores "è" as two characters, lists it so, and finds a file by either spelling. */
export const asStored = (file: string) => (isIos ? file.normalize("NFD") : file);

/** Real files in a temporary folder, with the faults that a phone has. */
class Disk {
  root = "";
  /** How many bytes each volume holds before it is full. */
  capacity = { device: Infinity, cloud: Infinity };
  cloudReachable = true;
  /** Changes made so far. A fault strikes between two of them, or within a write. */
  changes = 0;
  private killed = false;
  private fault?: { at: number; written: number; kind: "kill" | "cloud vanishes" };

  format() {
    this.discard();
    Object.assign(this, new Disk());
    this.root = fs.mkdtempSync(path.join(os.tmpdir(), "phone-"));
    for (const folder of ["device/Documents", "device/Caches", "cloud"]) {
      fs.mkdirSync(this.path(folder), { recursive: true });
    }
  }

  discard() {
    if (this.root) fs.rmSync(this.root, { recursive: true, force: true });
  }

  path(...parts: string[]) {
    return asStored(path.join(this.root, ...parts));
  }

  /** `written` is the share of its bytes that an interrupted write gets out. */
  failAfter(changes: number, kind: "kill" | "cloud vanishes", written = 0.5) {
    this.fault = { at: this.changes + changes, written, kind };
  }

  /** The app starts again, or the drive comes back. */
  heal() {
    this.fault = undefined;
    this.killed = false;
    this.cloudReachable = true;
  }

  used(volume: Volume) {
    return fs
      .readdirSync(this.path(volume), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .reduce((sum, entry) => sum + fs.statSync(path.join(entry.parentPath, entry.name)).size, 0);
  }

  reach(file: string) {
    if (this.killed) throw new Error("The app was killed");
    if (this.volumeOf(file) === "cloud" && !this.cloudReachable) throw new Error("No such drive");
  }

  /** One indivisible change to the disk. */
  change<T>(file: string, work: () => T) {
    this.strike();
    this.reach(file);
    return work();
  }

  /** Writes over the start of a file, which is how a stream does it. */
  writeInPlace(file: string, bytes: Uint8Array) {
    this.reach(file);
    const volume = this.volumeOf(file);
    const capacity = this.capacity[volume];
    const room = capacity === Infinity ? capacity : Math.max(0, capacity - this.used(volume));
    const cut = Math.floor(bytes.length * (this.fault?.written ?? 1));
    const stopped = this.strike() && (this.killed || volume === "cloud");
    fs.writeFileSync(file, bytes.subarray(0, Math.min(room, stopped ? cut : Infinity)), {
      flag: "r+",
    });
    this.reach(file);
    if (bytes.length > room) throw new Error("ENOSPC (No space left on device)");
  }

  private volumeOf(file: string): Volume {
    return file.startsWith(this.path("cloud")) ? "cloud" : "device";
  }

  private strike() {
    if (this.fault?.at !== this.changes++) return false;
    if (this.fault.kind === "kill") this.killed = true;
    else this.cloudReachable = false;
    return true;
  }
}

export const disk = new Disk();
