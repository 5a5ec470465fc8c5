declare namespace PDFKit.Mixins {
  interface PDFFont {
    /** pdfkit accepts a parsed fontkit font, which its type declarations omit. */
    font(font: import('fontkit').Font): this;
  }
}
