import type { TokenPair, WriteBody } from '@workforce/core/api';
import type { AxiosRequestConfig } from 'axios';
import { call, failed, type Reply, type Transport } from './http';
import type { Photo } from './photos';

export interface StoredTokens extends TokenPair {
  /** Tokens are used only for the account that they were given to. */
  account: string;
}

export interface TokenVault {
  read(): Promise<StoredTokens | null>;
  write(tokens: StoredTokens): Promise<void>;
  clear(): Promise<void>;
}

interface ClientOptions {
  server: string;
  account: string;
  transport: Transport;
  vault: TokenVault;
  onSignedOut: () => void;
}

const UPLOAD_TIMEOUT_MS = 150_000;

const isUnauthorised = (reply: Reply<unknown>): boolean =>
  reply.outcome === 'refused' && reply.status === 401;

/** Calls one server as one user. Nothing but that server's 401 to a refresh signs the user out. */
export class ServerClient {
  private tokens: TokenPair | null = null;
  private refreshing: Promise<Reply<TokenPair>> | null = null;
  private closed = false;

  constructor(private readonly options: ClientOptions) {}

  get<Body>(url: string): Promise<Reply<Body>> {
    return this.send({ url });
  }

  post<Body>(url: string, data: object): Promise<Reply<Body>> {
    return this.send({ method: 'POST', url, data });
  }

  upload(photo: Photo): Promise<Reply<WriteBody>> {
    const data = new FormData();
    data.append('id', photo.id);
    data.append('file', this.options.transport.filePart(photo));
    const headers = { 'Content-Type': 'multipart/form-data' };
    return this.send({ method: 'POST', url: '/media', data, headers, timeout: UPLOAD_TIMEOUT_MS });
  }

  close(): void {
    this.closed = true;
  }

  async send<Body>(request: AxiosRequestConfig): Promise<Reply<Body>> {
    const held = await this.heldTokens();
    if (held.outcome !== 'ok') return held;
    const first = await this.sendWith<Body>(held.body, request);
    if (!isUnauthorised(first)) return first;
    const renewed = await this.renew(held.body);
    if (renewed.outcome !== 'ok') return renewed;
    const second = await this.sendWith<Body>(renewed.body, request);
    return isUnauthorised(second) ? failed('server_busy') : second;
  }

  private sendWith<Body>({ accessToken }: TokenPair, request: AxiosRequestConfig): Promise<Reply<Body>> {
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return call(this.options.transport, this.options.server, { ...request, headers });
  }

  private async heldTokens(): Promise<Reply<TokenPair>> {
    if (this.closed) return failed('signed_out');
    if (this.tokens) return { outcome: 'ok', body: this.tokens };
    try {
      const stored = await this.options.vault.read();
      if (stored?.account !== this.options.account) return this.signOut();
      return { outcome: 'ok', body: (this.tokens ??= stored) };
    } catch {
      // A locked keychain is not a sign-out.
      return failed('phone_storage');
    }
  }

  /** Calls that were refused together share one refresh. */
  private async renew(refused: TokenPair): Promise<Reply<TokenPair>> {
    if (this.tokens && this.tokens !== refused) return { outcome: 'ok', body: this.tokens };
    return (this.refreshing ??= this.refresh(refused).finally(() => (this.refreshing = null)));
  }

  private async refresh({ refreshToken }: TokenPair): Promise<Reply<TokenPair>> {
    const { transport, server, vault, account } = this.options;
    const reply = await call<TokenPair>(transport, server, {
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    if (this.closed || isUnauthorised(reply)) return this.signOut();
    if (reply.outcome === 'failed') return reply;
    if (reply.outcome === 'refused') return failed('server_busy');
    try {
      // Stored before use: using the new pair would end the old one, and a restart would find only that.
      await vault.write({ ...reply.body, account });
    } catch {
      return failed('phone_storage');
    }
    this.tokens = reply.body;
    return reply;
  }

  private signOut(): Reply<never> {
    if (!this.closed) {
      this.close();
      this.options.onSignedOut();
    }
    return failed('signed_out');
  }
}
