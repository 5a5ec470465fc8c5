import { type ReactNode, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { colors } from '@/theme';

import type { SignaturePadProps } from './device-services';

/** Hides the library's own frame and buttons. */
const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

export function NativeSignaturePad({ onChange }: SignaturePadProps): ReactNode {
  const canvasRef = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvasRef}
      imageType="image/png"
      penColor={colors.text}
      minWidth={1}
      webStyle={PAGE_STYLE}
      // On Android this keeps an enclosing scroll view from taking over a vertical stroke.
      nestedScrollEnabled
      onEnd={() => canvasRef.current?.readSignature()}
      onOK={onChange}
    />
  );
}
