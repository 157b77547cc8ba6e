export const shell = {
  tabs: {
    index: 'Home',
    book: 'Book',
    programs: 'Programs',
    shop: 'Shop',
    me: 'Me',
  },
  notFound: {
    title: 'That one is out',
    message: "This link doesn't lead anywhere in Splitstep.",
    action: 'Back to the app',
  },
};
