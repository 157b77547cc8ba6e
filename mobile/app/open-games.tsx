export { OpenGamesScreen as default } from '../src/screens/openGames/OpenGamesScreen';
