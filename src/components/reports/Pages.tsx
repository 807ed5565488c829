import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { pageHtml } from '@/components/document/pageHtml';
import { makeStyles, Row, Text, Touchable } from '@/components/shared';
import { Pager } from '@/components/shared/layout/Pager';
import { PAPERS } from '@/lib/paper';
import { t } from '@/locales';
import type { loadReportFonts } from '@/services/reports/fonts';
import type { ReportPages } from '@/services/reports/types';
import { printPalette, space } from '@/theme';
import { PageView } from './PageView';

interface Props extends ReportPages {
  fonts: Awaited<ReturnType<typeof loadReportFonts>>;
  zoomed: boolean;
}

const THUMB_WIDTH = 42;
// A web view will not zoom out as far as a thumbnail, so it is laid out larger and then shrunk.
const THUMB_LAYOUT_SCALE = 0.3;

/** A report's pages: one at a time, with a thumbnail of each below. */
export function Pages({ pages, paper, fonts, zoomed }: Props) {
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const { sheet } = PAPERS[paper];
  const sheets = useMemo(
    () => pages.map(({ title, markup }) => ({ title, html: pageHtml(markup, { paper, fonts }) })),
    [pages, paper, fonts],
  );
  const sized = (scale: number) => ({ width: sheet.width * scale, height: sheet.height * scale });
  const drawn = (page: (typeof sheets)[number], scale: number) => (
    <View style={[styles.paper, sized(scale)]}>
      <PageView {...page} sheet={sheet} scale={scale} />
    </View>
  );
  const thumbScale = THUMB_WIDTH / sheet.width;

  return (
    <>
      {zoomed ? (
        <ScrollView tabIndex={0} style={styles.fill}>
          <ScrollView tabIndex={0} horizontal>
            <View style={styles.untouchable}>{drawn(sheets[index]!, 1)}</View>
          </ScrollView>
        </ScrollView>
      ) : (
        <Pager items={sheets} index={index} onTurn={setIndex}>
          {(page, room) => (
            <View style={styles.stage}>
              {drawn(page, Math.min((room.width - space.xs) / sheet.width, room.height / sheet.height))}
            </View>
          )}
        </Pager>
      )}
      {sheets.length > 1 && (
        <>
          <Text variant="caption" color="muted" center>
            <Text variant="captionStrong">
              {t('reports.pages.position', { page: index + 1, count: sheets.length })}
            </Text>
            {zoomed ? '' : ` · ${t('reports.pages.swipe')}`}
          </Text>
          <Row role="tablist" gap={0} style={styles.thumbs}>
            {sheets.map((page, place) => (
              <Touchable
                key={place}
                role="tab"
                aria-selected={place === index}
                onPress={() => setIndex(place)}
                style={styles.thumb}
              >
                <View
                  aria-hidden
                  style={[styles.frame, styles.untouchable, place === index && styles.chosen]}
                >
                  <View style={sized(thumbScale)}>
                    <View
                      style={[styles.shrunk, { transform: [{ scale: thumbScale / THUMB_LAYOUT_SCALE }] }]}
                    >
                      {drawn(page, THUMB_LAYOUT_SCALE)}
                    </View>
                  </View>
                </View>
                <Text
                  variant={place === index ? 'captionStrong' : 'caption'}
                  color={place === index ? 'accent' : 'muted'}
                  numberOfLines={1}
                >
                  {page.title}
                </Text>
              </Touchable>
            ))}
          </Row>
        </>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  paper: {
    backgroundColor: printPalette.card,
    borderRadius: 8,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  thumbs: { justifyContent: 'center' },
  thumb: { flexGrow: 1, flexShrink: 1, maxWidth: 72, alignItems: 'center', gap: 4, borderRadius: 8 },
  frame: { borderWidth: 2, borderColor: colors.border, borderRadius: 8, overflow: 'hidden' },
  chosen: { borderColor: colors.accent },
  shrunk: { position: 'absolute', transformOrigin: 'top left' },
}));
