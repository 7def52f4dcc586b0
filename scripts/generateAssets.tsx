/** @jsxImportSource preact */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ADVISOR_NAMES } from '@tercet/domain/advisors';
import { TAGLINE } from '@tercet/domain/verdictWording';
import { darkColors, lightColors, type Colors } from '@tercet/tokens/colors';
import type { ComponentChildren, JSX } from 'preact';
import { BrandMark } from '../functions/src/web/components/BrandMark';
import { renderDocument } from '../functions/src/web/renderDocument';
import { getFontFilePath } from '../functions/src/web/staticFiles';
import { BRAND_GRADIENT } from '../functions/src/web/styles/tokenStyles';
import { launchChromium } from '../test/support/launchChromium';
import { REPOSITORY_ROOT } from './repositoryRoot';

interface ImageSpec {
  outputPath: string;
  width: number;
  height?: number;
  /** CSS for the whole canvas, which is transparent by default. */
  style?: string;
  content?: ComponentChildren;
}

const WEB_DIRECTORY = 'functions/src/web/static';
const GRADIENT = `background:${BRAND_GRADIENT}`;
const CIRCLE = lightColors.gradientCircle;

function buildSplashSpec(theme: string, colors: Colors): ImageSpec {
  const content = <BrandMark size={1024} colors={colors} />;
  return { outputPath: `assets/splash-${theme}.png`, width: 1024, content };
}

function buildFaviconSpec(directory: string): ImageSpec {
  const style = `${GRADIENT};border-radius:22%`;
  return {
    outputPath: `${directory}/favicon.png`,
    width: 96,
    style,
    content: <BrandMark size={72} />,
  };
}

function LinkPreview(): JSX.Element {
  return (
    <>
      <BrandMark size={168} />
      <div style="margin-top:20px;font-size:92px;font-weight:700;letter-spacing:-2px">Tercet</div>
      <div style="margin-top:4px;font-size:42px">{TAGLINE}</div>
      <div style="display:flex;gap:16px;margin-top:40px;font-size:28px;font-weight:600">
        {Object.values(ADVISOR_NAMES).map((name) => (
          <div
            style={`padding:12px 28px;border-radius:99px;background:${lightColors.gradientPill}`}
          >
            {name}
          </div>
        ))}
      </div>
    </>
  );
}

const IMAGE_SPECS: ImageSpec[] = [
  {
    outputPath: 'assets/icon.png',
    width: 1024,
    style: GRADIENT,
    content: <BrandMark size={700} />,
  },
  { outputPath: 'assets/adaptive-icon-background.png', width: 1024, style: GRADIENT },
  // Launchers may crop an adaptive icon to a circle of 66/108 of its width.
  {
    outputPath: 'assets/adaptive-icon-foreground.png',
    width: 1024,
    content: <BrandMark size={460} />,
  },
  buildSplashSpec('light', lightColors),
  buildSplashSpec('dark', darkColors),
  buildFaviconSpec(WEB_DIRECTORY),
  buildFaviconSpec('assets'),
  {
    outputPath: `${WEB_DIRECTORY}/link-preview.png`,
    width: 1200,
    height: 630,
    style: `background:radial-gradient(circle at 92% 6%,${CIRCLE} 220px,transparent 221px),radial-gradient(circle at 10% 104%,${CIRCLE} 170px,transparent 171px),${BRAND_GRADIENT}`,
    content: <LinkPreview />,
  },
];

async function generateAssets(): Promise<void> {
  const font = await readFile(getFontFilePath(), 'base64');
  const stylesheet = `@font-face{font-family:Inter;font-weight:100 900;src:url(data:font/woff2;base64,${font})}
    body{margin:0;font-family:Inter;color:${lightColors.onGradient}}
    main{height:100vh;display:flex;flex-direction:column;align-items:center;justify-content:center}`;
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { outputPath, width, height = width, style, content } of IMAGE_SPECS) {
      await page.setViewportSize({ width, height });
      await page.setContent(renderDocument(<main style={style}>{content}</main>));
      await page.addStyleTag({ content: stylesheet });
      await page.screenshot({ path: path.join(REPOSITORY_ROOT, outputPath), omitBackground: true });
      console.log(`Wrote ${outputPath}`);
    }
  } finally {
    await browser.close();
  }
}

void generateAssets();
