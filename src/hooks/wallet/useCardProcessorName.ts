import {useGetCardProcessorNameQuery} from '../../redux/api/paymentMethodsApi';

/** Undefined until the server has answered. */
export function useCardProcessorName(): string | undefined {
  return useGetCardProcessorNameQuery({}).data?.name;
}
