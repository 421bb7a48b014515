// Playwright serialises these functions and runs them in the page, so they reference no import.

export async function measurePeakAmplitude(audio: HTMLAudioElement) {
  const encodedAudio = await (await fetch(audio.src)).arrayBuffer();
  const buffer = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(encodedAudio);
  return buffer.getChannelData(0).reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Stalls each response of Firestore's write stream at its first write result. */
export function dropWriteResults() {
  const previousFetch = window.fetch;
  window.fetch = async (input, init) => {
    const response = await previousFetch(input, init);
    if (!response.url.includes('/Write/channel') || !response.body) {
      return response;
    }
    let isStalled = false;
    const filter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        isStalled ||= new TextDecoder().decode(chunk).includes('writeResults');
        if (!isStalled) {
          controller.enqueue(chunk);
        }
      },
    });
    return new Response(response.body.pipeThrough(filter), response);
  };
}
