import type { CSSProperties } from 'react';
import { PAPERS } from '@/lib/paper';
import type { Paper } from '@/lib/units';
import type { ReportFonts } from '@/services/reports/fontFiles';
import { printPalette as ink, tintOf, type Tone } from '@/theme';
import { MARGINS } from './layout';

// Print engines put 1.25 or 1.33 CSS pixels on a point. Every length here is a share of the sheet's width,
// so a page is the same picture at either scale.

/** A length of the layout, for an inline style. The rules below are converted beforehand, which prints a quarter faster. */
export const scaled = (pixels: number | string) => `calc(${pixels}*var(--px))`;

export const toned = (tone: Tone): CSSProperties & Record<'--tone' | '--tint', string> => ({
  '--tone': ink[tone],
  '--tint': ink[tintOf(tone)],
});

const RULES = `
.sheet>div{position:relative;font:11.5px/1.3 Body,sans-serif;color:${ink.text}}
h1,h2,header strong,.hero b,.subject{font-family:Display,Body,serif;font-weight:700}
small,th,i,footer,.legend{font-size:10px;font-weight:400;font-style:normal;color:${ink.muted}}
i,.legend{color:${ink.secondary}}
sub{font-size:.75em;line-height:0;vertical-align:-.2em}
svg{display:block;width:100%;flex:none;overflow:visible}
header,footer,.blocks{position:absolute;left:${MARGINS.side}px;right:${MARGINS.side}px;display:flex}
header{top:20px;height:42px;align-items:center;gap:7px;border-bottom:thin solid}
header svg{width:23px}
header strong{font-size:15px}
header span{white-space:nowrap}
header>span{padding-top:2px;color:${ink.muted};margin-right:12px}
header p{flex:1;text-align:right;line-height:1.15}
bdi{font-weight:700;overflow-wrap:anywhere}
footer{bottom:20px;height:28px;align-items:center;justify-content:space-between;border-top:thin solid ${ink.border}}
footer b{color:${ink.text}}
.blocks{top:${MARGINS.top}px;bottom:${MARGINS.bottom}px;flex-direction:column}
.sheet>div,.blocks>div{flex:none;contain:size layout}
.beside{display:flex;justify-content:space-between;height:100%}
.card{height:100%;border:thin solid ${ink.border};border-radius:13px;padding:0 14px;display:flex;flex-direction:column;justify-content:center}
.eyebrow{font-size:10px;font-weight:700;letter-spacing:.04em;text-transform:uppercase;color:${ink.muted}}
.icon{width:20px;fill:var(--tone)}
.title{height:100%;display:flex;align-items:center;gap:10px}
.title span{padding:7px;border-radius:11px;background:var(--tint)}
.title h2{font-size:28px;line-height:1;flex:1;white-space:nowrap}
.title p{font-size:10.5px;line-height:1.45;color:${ink.muted};text-align:right;white-space:pre}
.heading{height:24px;padding-top:1px;display:flex;align-items:baseline;gap:8px;white-space:nowrap}
h3{font-size:13.5px;line-height:15px;color:${ink.text};padding-left:8px;border-left:3.3px solid var(--tone)}
.minor h3{font-size:11.5px;padding-left:16px;border:0}
.legend{margin-left:auto;display:flex;gap:11px;align-self:flex-start;line-height:16px;white-space:nowrap}
.legend span{display:flex;align-items:center;gap:4px}
.legend svg{width:14px}
.badge{display:block;width:20px;margin:-4px 0 -3px;flex:none}
.stats{flex-direction:row;align-items:center;padding:0;white-space:nowrap}
.stats>div{flex:1;padding:0 8px 0 14px}
.stats>div+div{border-left:thin solid ${ink.grid}}
.stats small{display:block}
.hero{height:30px;line-height:30px}
.hero b,.hero span{font-size:24px}
.hero span{font-size:17px;color:${ink.muted}}
.hero i{font-size:11px;line-height:1}
.hero em{margin-left:4px;line-height:1;font-style:normal;font-weight:700;color:var(--tone)}
.empty{align-items:center;gap:3px;color:${ink.muted}}
.empty h2{font-size:21px;color:${ink.secondary}}
table{width:100%;border-spacing:0;white-space:nowrap;font-size:11px;line-height:13px}
th,td{padding:.18em .55em 0;text-align:right;border-bottom:thin solid ${ink.grid}}
th{padding:0 .6em .3em;vertical-align:bottom;white-space:pre;border-color:${ink.outline}}
th:first-child,td:first-child,.left{text-align:left}
td.key{font-weight:700}
.ruled{border-left:thin solid ${ink.border}}
.total td{font-weight:700;background:var(--tint);border-color:var(--tint)}
.faint td{font-weight:400;color:${ink.muted}}
.share{display:flex;align-items:center;gap:6px;font-weight:700}
.share svg{width:56px}
.identity{height:100%;display:flex;flex-wrap:wrap;align-items:center;align-content:space-between;justify-content:space-between}
.identity h1{line-height:1.2;overflow-wrap:anywhere;text-align:left}
.identity dl{display:flex;justify-content:space-between;gap:22px;white-space:nowrap}
.identity b{display:block;font-size:13px;line-height:18px}
.identity small{display:block}
.stacked>*{width:100%}
.notice{border-color:${ink.text};font-weight:700}
.question{gap:4px;background:${ink.warningTint};border-color:${ink.awake};overflow-wrap:anywhere}
.question .eyebrow{color:${ink.warning}}
.question q{display:block;line-height:1.35;quotes:'“' '”'}
.coverage{gap:5px}
.coverage>p:first-child{display:flex;justify-content:space-between;align-items:baseline;white-space:nowrap}
.coverage small{white-space:pre-line;line-height:14px;color:${ink.secondary}}
.keys th:first-child,.keys .about{padding-left:0}
.keys th:last-child,.keys td:last-child{padding-right:0}
.keys tr:last-child td,.keys .about{border-color:${ink.hatching}}
.keys .about{vertical-align:top;width:90px}
.keys .amount b{font-size:14px}
.keys .spark{padding-top:0;width:118px;text-align:center}
.spark svg{width:106px;margin:auto}
.subject{display:flex;align-items:center;gap:4px;font-size:14px;line-height:18px;color:var(--tone)}
.subject svg{width:14px}
.footnote{display:block;padding-top:5px}
.callout{flex-direction:row;align-items:center;justify-content:flex-start;gap:6px;font-size:11px;white-space:nowrap}
.callout .badge{margin-left:8px}
.callout small{margin-left:auto}
.method{padding:0 18px;gap:.5em}
.method hgroup{display:flex;justify-content:space-between;align-items:baseline;white-space:nowrap}
.method h2{font-size:1.5em}
.method>div{display:flex;gap:22px}
.method>div>div{flex:1;display:flex;flex-direction:column;gap:.6em}
.method p{line-height:1.35;color:${ink.secondary}}
.method b{color:${ink.text}}
`.replace(/\n/g, '');

const fontFace = (family: string, weight: number, base64: string) =>
  `@font-face{font-family:${family};font-weight:${weight};font-display:swap;src:url(data:font/ttf;base64,${base64})}`;

export function styleSheet(paper: Paper, fonts: ReportFonts): string {
  const { width, height } = PAPERS[paper].sheet;
  return [
    fontFace('Body', 400, fonts.regular),
    fontFace('Body', 700, fonts.bold),
    fontFace('Display', 700, fonts.display),
    `@page{size:${paper};margin:0}*{margin:0;box-sizing:border-box}`,
    `html{background:${ink.background};-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:100%}`,
    // With the same width before and during printing, Chromium styles a sheet once instead of twice.
    `.sheet{container-type:inline-size;max-width:${width}px;margin:auto;break-inside:avoid}.sheet+.sheet{break-before:page}`,
    RULES.replace(/([\d.]+)px/g, (_, pixels: string) => `${((100 * Number(pixels)) / width).toFixed(4)}cqw`),
    // Ligatures would hide "fl oz" from a search of the PDF.
    `.sheet>div{--px:calc(100cqw/${width});height:${scaled(height)};font-variant-ligatures:no-common-ligatures;text-rendering:geometricPrecision}`,
  ].join('');
}
