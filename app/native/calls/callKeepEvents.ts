import RNCallKeep, { type EventsPayload, type NativeEvents } from 'react-native-callkeep';

const NATIVE_EVENT_NAMES = {
  didDisplayIncomingCall: 'RNCallKeepDidDisplayIncomingCall',
  createIncomingConnectionFailed: 'RNCallKeepOnIncomingConnectionFailed',
  didReceiveStartCallAction: 'RNCallKeepDidReceiveStartCallAction',
  answerCall: 'RNCallKeepPerformAnswerCallAction',
  endCall: 'RNCallKeepPerformEndCallAction',
  didResetProvider: 'RNCallKeepProviderReset',
  didPerformSetMutedCallAction: 'RNCallKeepDidPerformSetMutedCallAction',
  didToggleHoldCallAction: 'RNCallKeepDidToggleHoldAction',
  didChangeAudioRoute: 'RNCallKeepDidChangeAudioRoute',
  didActivateAudioSession: 'RNCallKeepDidActivateAudioSession',
  didDeactivateAudioSession: 'RNCallKeepDidDeactivateAudioSession',
} satisfies Partial<NativeEvents>;

type EventName = keyof typeof NATIVE_EVENT_NAMES;

export type CallKeepHandlers = { [Name in EventName]: (payload: EventsPayload[Name]) => void };

const EVENT_NAMES = Object.keys(NATIVE_EVENT_NAMES) as EventName[];

/** Passes `handlers` the events that occurred before JavaScript loaded, then each new event. */
export function subscribeToCallKeep(handlers: CallKeepHandlers): void {
  function dispatchEvent<Name extends EventName>(name: Name, payload: EventsPayload[Name]): void {
    handlers[name](payload);
  }

  // This listener must be the first: iOS emits its queue when any listener is added.
  RNCallKeep.addEventListener('didLoadWithEvents', events => {
    for (const event of events) {
      const name = EVENT_NAMES.find(eventName => NATIVE_EVENT_NAMES[eventName] === event.name);
      if (name) {
        dispatchEvent(name, event.data as EventsPayload[EventName]);
      }
    }
    RNCallKeep.clearInitialEvents();
  });
  for (const name of EVENT_NAMES) {
    RNCallKeep.addEventListener(name, payload => dispatchEvent(name, payload));
  }
}
