export const REVIEW_TEXTS = {
  up: [
    'Went in to get out of the rain and stayed for an hour.',
    'Photographs don’t prepare you for the surfaces. Get as close as they let you.',
    'Small, quiet and very well hung. The last wall is the best.',
    'The person at the desk took time to explain how the works are made. Ask!',
    'Second visit. It gets better when you know what is coming.',
    'My seven-year-old had a favourite and defended it all the way home.',
    'Go in the morning, when you can have the room to yourself.',
    'I expected to like the big ones, but it is the smallest that I keep thinking about.',
    'Exactly the colour that I needed this week.',
    'Twenty minutes well spent between two meetings. I was late for the second.',
    'Confident, generous work. Read the text afterwards rather than before.',
    'Easy to walk past the door. Don’t.',
  ],
  down: [
    'Beautifully made, but one idea stretched over too many walls.',
    'The text promised more than the works gave me.',
    'Too crowded to step back and see anything properly.',
    'Pleasant enough. I had forgotten it by the tram stop.',
  ],
};
