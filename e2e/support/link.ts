import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const PACKET_BYTES = 4096;

export type Conditions = {
  /** Every connection is reset after carrying this many bytes, both ways together. */
  cutAfterBytes?: number;
  slow?: { bytesPerSecond: number; roundTripMs: number };
};

export const SLOW_LINK: Conditions = { slow: { bytesPerSecond: 50_000, roundTripMs: 400 } };

export type Link = Awaited<ReturnType<typeof openLink>>;

/** A TCP proxy to the stand-in, which counts each call's bytes with their headers, and can spoil the link. */
export async function openLink(standInUrl: string) {
  const target = new URL(standInUrl);
  const sockets = new Set<Socket>();
  const busyUntil = { up: 0, down: 0 };

  /** Each direction is one queue, which all connections share. */
  function travelMs(direction: 'up' | 'down', length: number): number {
    const { slow } = link.conditions;
    if (!slow) return 0;
    const now = performance.now();
    busyUntil[direction] =
      Math.max(now, busyUntil[direction]) + (1000 * length) / slow.bytesPerSecond;
    return busyUntil[direction] - now + slow.roundTripMs / 2;
  }

  const server = createServer({ noDelay: true }, (phone) => {
    const upstream = connect({ host: target.hostname, port: Number(target.port), noDelay: true });
    let call = { line: '', bytes: 0 };
    let carried = 0;
    const cut = () => [phone, upstream].forEach((socket) => socket.destroy());

    function relay(from: Socket, to: Socket, direction: 'up' | 'down') {
      let arrivals: Promise<unknown> = Promise.resolve();
      function afterTravel(length: number, arrive: () => void) {
        const wait = travelMs(direction, length);
        const travelling = wait > 0 && new Promise((resolve) => setTimeout(resolve, wait).unref());
        arrivals = Promise.all([arrivals, travelling]).then(arrive);
      }
      sockets.add(from);
      from.on('error', cut).on('close', () => afterTravel(0, () => to.end()));
      from.on('data', (data: Buffer) => {
        const line = /^([A-Z]+ \/\S*) HTTP\/1\.1\r\n/.exec(data.toString('latin1', 0, 600))?.[1];
        if (line && direction === 'up') link.calls.push((call = { line, bytes: 0 }));
        const { cutAfterBytes = Infinity } = link.conditions;
        for (let start = 0; start < data.length; start += PACKET_BYTES) {
          if (carried >= cutAfterBytes)
            return afterTravel(0, () => phone.resetAndDestroy() && cut());
          const packet = data.subarray(start, start + PACKET_BYTES);
          carried += packet.length;
          call.bytes += packet.length;
          afterTravel(packet.length, () => to.write(packet));
        }
      });
    }
    relay(phone, upstream, 'up');
    relay(upstream, phone, 'down');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const link = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    conditions: {} as Conditions,
    calls: [] as { line: string; bytes: number }[],

    /** The calls that `action` starts, and the bytes that move, of the lines that match. */
    async measure(action: () => Promise<unknown>, pattern = /./) {
      const matching = () => link.calls.filter(({ line }) => pattern.test(line));
      const bytes = () => matching().reduce((sum, call) => sum + call.bytes, 0);
      const before = { calls: matching().length, bytes: bytes(), at: performance.now() };
      await action();
      return {
        calls: matching()
          .slice(before.calls)
          .map(({ line }) => line),
        bytes: bytes() - before.bytes,
        ms: performance.now() - before.at,
      };
    },

    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
  return link;
}
