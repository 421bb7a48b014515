import { randomUUID } from 'node:crypto';
import type { MediaAuthorizer, MediaStore } from '../../app/ports/mediaStore';
import type { Clock } from '../../domain/time';
import type { MediaStorage, UploadConstraints } from '../../functions/src/ports/mediaStorage';

type Grant =
  | ({ method: 'PUT'; key: string } & UploadConstraints)
  | { method: 'GET'; key: string; expiresAt: number };

/** Keeps objects in memory. `fetchUrl` serves its signed URLs, as `fetch` would for a real bucket. */
export class InMemoryMediaStorage implements MediaStorage {
  private readonly objects = new Map<string, { bytes: Uint8Array; mimeType: string }>();
  private readonly grantsByUrl = new Map<string, Grant>();
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Stores an object without a signed URL. */
  putObject(key: string, bytes: Uint8Array, mimeType: string) {
    this.objects.set(key, { bytes, mimeType });
  }

  async createUploadUrl(key: string, constraints: UploadConstraints) {
    return this.signUrl({ method: 'PUT', key, ...constraints });
  }

  async createDownloadUrl(key: string, expiresAt: number) {
    return this.signUrl({ method: 'GET', key, expiresAt });
  }

  async readHead(key: string, byteCount: number) {
    const bytes = this.objects.get(key)?.bytes;
    return bytes ? { sizeBytes: bytes.length, firstBytes: bytes.slice(0, byteCount) } : null;
  }

  async listKeys(prefix: string) {
    return [...this.objects.keys()].filter(key => key.startsWith(prefix));
  }

  async copyObject(sourceKey: string, destinationKey: string) {
    const object = this.objects.get(sourceKey);
    if (object) {
      this.objects.set(destinationKey, object);
    }
  }

  async deleteObject(key: string) {
    this.objects.delete(key);
  }

  fetchUrl = async (url: string, init?: RequestInit) => {
    const request = new Request(url, init);
    const grant = this.grantsByUrl.get(url);
    if (!grant || grant.method !== request.method || grant.expiresAt <= this.clock.now()) {
      return new Response(null, { status: 403 });
    }
    return grant.method === 'PUT'
      ? this.handleUpload(request, grant.key, grant)
      : this.handleDownload(request, grant.key);
  };

  /** The device side. It reads `file.url` with fetch, so tests pass data: URLs. */
  createMediaStore = (authorizer: MediaAuthorizer): MediaStore => ({
    put: async (key, file, onProgress) => {
      const url = await authorizer.createUploadUrl(key, file);
      if (url !== null) {
        const body = await (await fetch(file.url)).arrayBuffer();
        const { ok, status } = await this.fetchUrl(url, { method: 'PUT', body });
        if (!ok) {
          throw new Error(`Upload of "${key}" failed with status ${status}`);
        }
      }
      onProgress?.(1);
    },
    getUrl: key => authorizer.createDownloadUrl(key),
    delete: key => authorizer.deleteUnsentMedia(key),
  });

  private signUrl(grant: Grant) {
    const url = `memory://media/${grant.key}?signature=${randomUUID()}`;
    this.grantsByUrl.set(url, grant);
    return url;
  }

  private async handleUpload(request: Request, key: string, constraints: UploadConstraints) {
    const bytes = new Uint8Array(await request.arrayBuffer());
    if (bytes.length !== constraints.sizeBytes) {
      return new Response(null, { status: 400 });
    }
    if (this.objects.has(key)) {
      return new Response(null, { status: 412 });
    }
    this.putObject(key, bytes, constraints.mimeType);
    return new Response(null, { status: 201 });
  }

  private handleDownload(request: Request, key: string) {
    const object = this.objects.get(key);
    if (!object) {
      return new Response(null, { status: 404 });
    }
    const headers = { 'Content-Type': object.mimeType };
    const range = /^bytes=(\d+)-(\d+)$/.exec(request.headers.get('Range') ?? '');
    if (!range) {
      return new Response(object.bytes.slice(), { headers });
    }
    const body = object.bytes.slice(Number(range[1]), Number(range[2]) + 1);
    return new Response(body, { status: 206, headers });
  }
}
