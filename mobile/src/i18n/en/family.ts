export const family = {
  portal: 'Parent portal',
  noChildrenTitle: 'No child is linked to you',
  noChildrenMessage: 'Ask the principal to link you to your child.',
  noReportsMessage: 'We’ll let you know as soon as the school shares one.',
};
