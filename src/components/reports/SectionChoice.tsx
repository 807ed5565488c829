import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, CheckMark, Icon, Row, SectionTitle, Switch, Text, Touchable } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { useRangeContents, type ReportFormState } from '@/hooks/useReportForm';
import { REPORT_SECTIONS, type ReportSection } from '@/lib/records';
import { t } from '@/locales';
import { radius, space } from '@/theme';
import { SECTION_CARDS } from './sectionCards';

const ROOM_FOR_ICONS = 350;

export function SectionChoice({ form, range, problems, change }: ReportFormState) {
  const format = useFormat();
  const contents = useRangeContents(range, !problems.range);
  const { sections, earlierGrowth } = form;
  // So that no name breaks, the cards take a row each in large text, and drop their icons on a narrow phone.
  const { width, fontScale } = useWindowDimensions();
  const minWidth = 136 * fontScale;
  const withIcons = width / fontScale >= ROOM_FOR_ICONS;

  function holds(section: ReportSection) {
    if (contents.data) return SECTION_CARDS[section].holds(contents.data, format) ?? t('common.noData');
    return t(contents.isLoading ? 'reports.holds.counting' : 'reports.holds.unknown');
  }

  return (
    <>
      <SectionTitle
        title={t('reports.include')}
        right={t('reports.checked', { count: sections.length, all: REPORT_SECTIONS.length })}
      />
      <Row wrap align="stretch" gap={8}>
        {REPORT_SECTIONS.map((section) => {
          const checked = sections.includes(section);
          const others = sections.filter((other) => other !== section);
          return (
            <Card
              key={section}
              selected={checked}
              style={[styles.card, { minWidth: Math.min(minWidth, 280) }]}
            >
              <Touchable
                role="checkbox"
                aria-checked={checked}
                onPress={() => change({ sections: checked ? others : [...others, section] })}
                style={styles.face}
              >
                <Row gap={space.xs}>
                  {withIcons && (
                    <Icon name={SECTION_CARDS[section].icon} color={SECTION_CARDS[section].tone} size={20} />
                  )}
                  <Text variant="subtitle" style={styles.name}>
                    {t(`reports.sections.${section}`)}
                  </Text>
                  <CheckMark checked={checked} />
                </Row>
                <Text variant="caption" color="muted">
                  {holds(section)}
                </Text>
              </Touchable>
              {section === 'growth' && (
                <Row spread gap={space.xs} style={styles.earlier}>
                  <Text variant="caption" color="secondary">
                    {t('reports.earlierGrowth')}
                  </Text>
                  <Switch
                    label={t('reports.earlierGrowthSpoken')}
                    value={earlierGrowth}
                    disabled={!checked}
                    onChange={(on) => change({ earlierGrowth: on })}
                  />
                </Row>
              )}
            </Card>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '45%', padding: 0, gap: 0 },
  face: { flexGrow: 1, padding: 12, gap: space.xs, borderRadius: radius.lg },
  name: { flex: 1 },
  earlier: { paddingHorizontal: 12, marginTop: -space.sm, paddingBottom: 4 },
});
