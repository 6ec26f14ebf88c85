import { ImageManipulator } from 'expo-image-manipulator';
import { convertToJpeg } from './photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

describe('convertToJpeg', () => {
  it.each([
    [3024, 4032, [[{ height: 1600 }]]],
    [4032, 3024, [[{ width: 1600 }]]],
    [800, 600, []],
  ])('limits the longer side of a %i × %i photo', async (width, height, expectedResizeCalls) => {
    const image = { saveAsync: async ({ format }) => ({ uri: `file:///copy.${format}` }), release() {} };
    const context = { resize: jest.fn(), renderAsync: async () => image, release() {} };
    ImageManipulator.manipulate.mockReturnValue(context);

    const uri = await convertToJpeg({ uri: 'file:///photo.heic', width, height });

    expect(uri).toBe('file:///copy.jpeg');
    expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
  });
});
