import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState, BackHandler, Modal, Platform, Text } from 'react-native';
import { useLiveFix } from '@/app/clock/use-live-fix';
import { activateLanguage } from '@/locales/language';
import { device, resetDevice } from '@/testing/device';
import { acquireFix, SEARCH_MS } from '@/utils/acquire-fix';
import { leftoverShot, shoot } from './camera';
import { reloadApp } from './direction';
import { watchConnection } from './network';
import { Overlay } from './overlay';
import { OverlayHost } from './overlay-host';
import { unlockDevice } from './unlock';

const GATE = { lat: 30, lng: 31 };

const letPass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

jest.setTimeout(30_000);

beforeEach(() => {
  jest.useFakeTimers();
  activateLanguage('ar');
  resetDevice({ position: GATE });
});

afterEach(() => {
  AppState.currentState = 'active';
  jest.useRealTimers();
});

describe('location', () => {
  test.each([false, 'approximate'])(
    'allowed: %s, it is asked for, however slow the answer',
    async (allowed) => {
      device.locationAllowed = allowed;
      device.locationAnswer = new Promise((resolve) => setTimeout(resolve, 2 * SEARCH_MS, true));
      const result = acquireFix();
      await letPass(2 * SEARCH_MS);
      expect((await result).fix).toMatchObject(GATE);
    },
  );

  test('permission is asked for once location has been switched on', async () => {
    Object.assign(device, { locationOn: false, locationAllowed: false, locationAnswer: true });
    const { result } = renderHook(useLiveFix);
    await letPass(0);
    expect(result.current.problem).toBe('off');
    device.locationOn = true;
    await letPass(10_000);
    expect(result.current.fix).toMatchObject(GATE);
  });

  test('a phone without Google Play services is told so, and one whose services restart is not', async () => {
    device.position = { code: 'ERR_LOCATION_REQUEST_REJECTED' };
    const without = acquireFix();
    await letPass(2500);
    expect(await without).toEqual({ problem: 'unsupported' });

    const restarting = acquireFix();
    await letPass(500);
    device.position = GATE;
    await letPass(1000);
    expect((await restarting).fix).toMatchObject(GATE);
  });

  test('the Clock screen keeps listening through a cold start of the GPS', async () => {
    device.position = { code: 'ERR_CURRENT_LOCATION_IS_UNAVAILABLE' };
    const { result } = renderHook(useLiveFix);
    await letPass(3 * SEARCH_MS);
    expect(result.current.problem).toBe('weak_signal');
    device.position = GATE;
    await letPass(2000);
    expect(result.current.fix).toMatchObject(GATE);
  });
});

describe('camera', () => {
  test('a refused storage permission is a refusal, and no broken photo', async () => {
    device.shot = { code: 'ERR_USER_REJECTED_PERMISSIONS' };
    expect(await shoot('front')).toBe('denied');
  });

  test('a shot that an ended app left behind is gone before the next', async () => {
    device.leftoverShot = { width: 3000, height: 4000 };
    expect(device.files.has((await leftoverShot()).uri)).toBe(true);
    expect([await shoot('front'), device.files.size]).toEqual(['cancelled', 0]);
  });
});

describe('unlock', () => {
  test('the prompt waits until the app is on screen, and is in its language', async () => {
    AppState.currentState = 'background';
    const result = unlockDevice('افتح');
    await letPass(0);
    expect(device.prompts).toEqual([]);
    AppState.addEventListener.mock.lastCall[1]('active');
    expect([await result, device.prompts]).toEqual([
      'unlocked',
      [{ promptMessage: 'افتح', cancelLabel: 'رجوع' }],
    ]);
  });

  test('on Android, a prompt that never answered does not block the next', async () => {
    device.promptUnanswered = true;
    expect(await unlockDevice('افتح')).toBe(Platform.OS === 'android' ? 'unlocked' : 'failed');
  });
});

test('a network of an unknown kind counts as a connection', async () => {
  device.networkType = 'unknown';
  expect(await new Promise(watchConnection)).toBe(true);
});

test('nothing runs on after a reload, unless it did not happen', async () => {
  const ranOn = jest.fn();
  void reloadApp().then(ranOn);
  await letPass(2000);
  expect([device.reloads, ranOn.mock.calls]).toEqual([1, []]);
  await letPass(5000);
  expect(ranOn).toHaveBeenCalled();
});

test('overlays stack with no native modal, and the back button acts on the top one', () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () => act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  const reachable = () => screen.getAllByText(/./).map(({ props }) => props.children);
  function Form() {
    const [depth, setDepth] = useState(1);
    return (
      depth > 0 && (
        <Overlay visible onClose={() => setDepth(2)}>
          <Text>Form</Text>
          {depth > 1 && (
            <Overlay visible onClose={() => setDepth(1)}>
              <Text onPress={() => setDepth(0)}>Discard</Text>
            </Overlay>
          )}
        </Overlay>
      )
    );
  }
  render(
    <OverlayHost>
      <Text>Screen</Text>
      <Form />
    </OverlayHost>,
  );
  pressBack();
  expect([reachable(), screen.UNSAFE_queryAllByType(Modal)]).toEqual([['Discard'], []]);
  pressBack();
  expect(reachable()).toEqual(['Form']);
  pressBack();
  fireEvent.press(screen.getByText('Discard'));
  expect(reachable()).toEqual(['Screen']);
});
