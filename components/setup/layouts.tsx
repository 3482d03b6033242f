import { StyleSheet, View } from 'react-native';

import { AnswerStrip } from './answer-strip';
import { ChargeForm } from './charge-form';
import { DraftLog } from './draft-log';
import { GradePicker, ModeSwitch, PlantNumberField } from './heat-choices';
import { HoldHeight } from './hold-height';
import { Results, Warnings } from './results';
import { SaveHeat } from './save-heat';
import { SuggestionCards } from './suggestion-cards';
import { Panel } from '../ui/panel';
import { Footer } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Column, Row } from '../ui/stack';
import { space } from '../ui/theme';
import { useTyping } from '../ui/typing/form';
import { Keypad, KeypadDock } from '../ui/typing/keypad';
import { useLayout } from '../ui/use-layout';

/** Warnings and cards are pinned to its foot, so that however much there is to say, they are in view. */
function ResultsPanel() {
  const { short, wide, roomy } = useLayout();
  const advice = (
    <View style={!short && styles.cards}>
      <Warnings mostExplained={roomy ? 3 : 2} />
      <SuggestionCards />
    </View>
  );
  return (
    <Panel flush grow testID="results" style={wide && styles.results}>
      <Scroller style={!short && styles.noFoot}>
        <Results />
        {short && advice}
      </Scroller>
      {!short && advice}
    </Panel>
  );
}

function StackedForm() {
  return (
    <Column gap="s">
      <GradePicker />
      <ModeSwitch />
      <ChargeForm />
      <PlantNumberField />
    </Column>
  );
}

export function WideActions() {
  return (
    <>
      <View style={styles.grade}>
        <GradePicker />
      </View>
      <ModeSwitch hug />
      <SaveHeat />
    </>
  );
}

export function WideLayout() {
  return (
    <Row grow gap="none" align="stretch" style={styles.columns}>
      <Panel flush grow>
        <Scroller style={styles.noFoot}>
          <ChargeForm autoFocus />
        </Scroller>
      </Panel>
      <View style={styles.middle}>
        <Scroller style={styles.middleContent}>
          <PlantNumberField />
          <Keypad />
          <DraftLog />
        </Scroller>
      </View>
      <ResultsPanel />
    </Row>
  );
}

/** On a phone that lies on its side, the keypad takes the place of the results while typing. */
export function TabletLayout() {
  const { short } = useLayout();
  const typing = useTyping((state) => state.keypad);
  return (
    <Row grow gap="m" align="stretch" style={styles.columns}>
      <Panel flush grow>
        <Scroller>
          <StackedForm />
          <DraftLog />
        </Scroller>
        {!short && <KeypadDock />}
      </Panel>
      {short && typing ? (
        <Panel flush grow>
          <AnswerStrip />
          <KeypadDock />
        </Panel>
      ) : (
        <ResultsPanel />
      )}
    </Row>
  );
}

/** Save stands in the title bar, far from Apply and the keypad, unless large text leaves no room. */
export function PhoneLayout() {
  const { cramped } = useLayout();
  return (
    <>
      <AnswerStrip />
      <Scroller>
        <Panel style={styles.phonePanel}>
          <StackedForm />
        </Panel>
        <Panel testID="results" style={styles.phonePanel}>
          <HoldHeight>
            <Column gap="s">
              <Results />
              <Warnings />
            </Column>
          </HoldHeight>
          <SuggestionCards />
        </Panel>
        <Panel style={styles.phonePanel}>
          <DraftLog />
        </Panel>
      </Scroller>
      {cramped && (
        <Footer>
          <SaveHeat />
        </Footer>
      )}
      <KeypadDock />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { padding: space.m },
  grade: { flex: 1.6, maxWidth: 380 },
  noFoot: { paddingBottom: 0 },
  middle: { width: '20%', minWidth: 200 },
  middleContent: { paddingVertical: 0 },

  results: { flex: 1.12 },
  cards: { padding: space.m, paddingTop: space.xs },
  phonePanel: { padding: space.m },
});
