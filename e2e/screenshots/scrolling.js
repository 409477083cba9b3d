/** Scrolls to `text`, and again after each change of the viewport's size. */
export const keepTextInView = (page, text) =>
  page
    .getByText(text)
    .last()
    .evaluate(element => {
      window.onresize = () =>
        setTimeout(() => element.scrollIntoView({block: 'center'}), 100);
      window.onresize();
    });
