type Context = OffscreenCanvasRenderingContext2D;

async function drawJpeg(
  width: number,
  height: number,
  background: string,
  draw: (context: Context) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2d context for a ${width}x${height} canvas`);
  context.fillStyle = background;
  context.fillRect(0, 0, width, height);
  draw(context);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Returns repeatable values from 0 to 1, so that screenshots do not change between runs. */
function createRandom(): () => number {
  let state = 7;
  return () => (state = (state * 16807) % 2147483647) / 2147483647;
}

function drawLines(context: Context, lines: string[], x: number, y: number, lineHeight: number) {
  lines.forEach((line, index) => context.fillText(line, x, y + index * lineHeight));
}

export function drawStainedCeiling(): Promise<Uint8Array> {
  return drawJpeg(960, 720, '#e6e1d5', (context) => {
    context.fillStyle = '#cfc8b8';
    context.fill(new Path2D('M0 620 L960 540 V720 H0 Z'));
    for (const [ringIndex, radius] of [250, 195, 130, 70].entries()) {
      context.beginPath();
      for (let angle = 0; angle < 2 * Math.PI; angle += 0.04) {
        const wobble = 0.1 * Math.sin(3 * angle + ringIndex) + 0.05 * Math.sin(8 * angle);
        const distance = radius * (1 + wobble);
        context.lineTo(
          500 + 1.3 * distance * Math.cos(angle),
          290 + 0.8 * distance * Math.sin(angle),
        );
      }
      context.closePath();
      context.fillStyle = 'rgba(166, 120, 48, 0.24)';
      context.strokeStyle = 'rgba(112, 72, 22, 0.35)';
      context.lineWidth = 5;
      context.fill();
      context.stroke();
    }
    context.strokeStyle = '#4d3818';
    context.lineWidth = 3;
    context.stroke(new Path2D('M330 250 l80 30 l50 -12 l70 44 l60 -6 l90 48'));
  });
}

export function drawMold(): Promise<Uint8Array> {
  return drawJpeg(960, 720, '#b9bdb6', (context) => {
    context.fillStyle = '#e4e8e2';
    for (let x = 0; x < 960; x += 160) {
      for (let y = 0; y < 720; y += 160) context.fillRect(x + 4, y + 4, 152, 152);
    }
    const getRandom = createRandom();
    context.fillStyle = 'rgba(38, 52, 34, 0.3)';
    for (let index = 0; index < 2200; index++) {
      const x = 900 * getRandom() * getRandom();
      const y = 640 - 600 * getRandom() * getRandom();
      context.beginPath();
      context.arc(x, y, 2 + 11 * getRandom() ** 2, 0, 2 * Math.PI);
      context.fill();
    }
    context.fillStyle = '#f7f7f4';
    context.fillRect(0, 640, 960, 80);
  });
}

export function drawRadiator(): Promise<Uint8Array<ArrayBuffer>> {
  return drawJpeg(960, 720, '#aeb8bf', (context) => {
    context.fillStyle = '#6b5340';
    context.fillRect(0, 640, 960, 80);
    context.fillStyle = '#5d676f';
    for (const y of [180, 530]) context.fillRect(60, y, 840, 44);
    for (let x = 100; x < 840; x += 86) {
      const gradient = context.createLinearGradient(x, 0, x + 70, 0);
      gradient.addColorStop(0, '#eef1f3');
      gradient.addColorStop(1, '#7f8a93');
      context.fillStyle = gradient;
      context.beginPath();
      context.roundRect(x, 110, 70, 540, 35);
      context.fill();
    }
  });
}

/** A sheet of paper on a darker surface. */
export function drawPaper(surfaceColor: string, heading: string, lines: string[]) {
  return drawJpeg(960, 720, surfaceColor, (context) => {
    context.rotate(-0.03);
    context.fillStyle = '#fbf9f2';
    context.fillRect(110, 70, 720, 620);
    context.fillStyle = '#1d1d1d';
    context.font = 'bold 50px serif';
    context.fillText(heading, 160, 170);
    context.fillRect(160, 195, 620, 3);
    context.font = '32px serif';
    drawLines(context, lines, 160, 265, 62);
  });
}

/** A scrolling screenshot. `messages` alternate between the tenant and the landlord. */
export function drawTextThread(messages: string[][]): Promise<Uint8Array> {
  return drawJpeg(720, 60 + messages.length * 190, '#ffffff', (context) => {
    context.font = '32px sans-serif';
    for (const [index, lines] of messages.entries()) {
      const isTenant = index % 2 === 0;
      const x = isTenant ? 170 : 30;
      const y = 50 + index * 190;
      context.fillStyle = isTenant ? '#1f6fe5' : '#e9e9ee';
      context.beginPath();
      context.roundRect(x, y, 520, 140, 36);
      context.fill();
      context.fillStyle = isTenant ? '#ffffff' : '#111111';
      drawLines(context, lines, x + 30, y + 58, 46);
    }
  });
}
