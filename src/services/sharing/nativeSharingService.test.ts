import * as Clipboard from 'expo-clipboard';
import { Linking, Share } from 'react-native';

import { nativeSharingService as sharing } from './nativeSharingService';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

describe.each([
  ['copyText', Clipboard.setStringAsync, 'Text', 'Text'],
  ['shareText', jest.spyOn(Share, 'share'), 'Text', { message: 'Text' }],
  ['openUrl', Linking.openURL, 'https://sources.example', 'https://sources.example'],
])('%s', (methodName, libraryFunction, argument, expectedArgument) => {
  it('passes its argument to the system', async () => {
    libraryFunction.mockResolvedValueOnce(undefined);

    await sharing[methodName](argument);

    expect(libraryFunction).toHaveBeenLastCalledWith(expectedArgument);
  });

  it('rejects when the system refuses', async () => {
    libraryFunction.mockRejectedValueOnce(new Error('refused'));

    await expect(sharing[methodName](argument)).rejects.toThrow('refused');
  });
});

it('resolves when the user dismisses the share sheet', async () => {
  Share.share.mockResolvedValueOnce({ action: Share.dismissedAction });

  await expect(sharing.shareText('Text')).resolves.toBeUndefined();
});
